import { defineMessages } from "./define-messages";

export const errors = defineMessages({
  en: {
    invalid_input: "Some fields need correcting.",
    invalid_code: "This code is wrong or has expired. Check it, or ask for a new one.",
    idempotency_key_required: "The request has no Idempotency-Key header.",
    unauthenticated: "Please sign in again.",
    forbidden: "Not allowed. Ask the owner for this right.",
    last_owner: "A company needs an owner. Make someone else an owner first.",
    team_full: "A team holds at most {{maximum}} people, pending invitations included.",
    too_many_documents:
      "An archive holds up to {{maximum, number}} documents. Choose a shorter period.",
    too_many_invitations: "Too many invitations have been sent. Try again tomorrow.",
    already_in_company: "Leave your current company before you join another.",
    invitation_invalid: "This invitation has expired, or has been answered or cancelled.",
    not_found: "This record does not exist.",
    already_exists: "This already exists.",
    version_conflict: "Someone changed this record meanwhile. Check it, then save again.",
    idempotency_key_reused: "This Idempotency-Key was used for another request.",
    invalid_transition: "This can no longer be done at this stage.",
    import_partly_received:
      "Some of this import is already in stock. Receive the rest as missing to close it.",
    import_has_container_cost:
      "A cost of the container is assigned to these goods. Change or delete that cost first.",
    fee_belongs_to_payment: "This fee belongs to a payment. Change it on that payment.",
    bank_details_unacknowledged: "An owner must check the bank details first.",
    bank_details_edited:
      "The bank details have just been edited. Close this and check the new ones.",
    bank_account_missing: "There is no account to pay. Add the supplier’s usual account first.",
    draft_already_prepared: "A transfer is already prepared for this import.",
    draft_not_ready: "This draft can no longer be used. Open its import.",
    payee_iban_invalid: "The supplier’s IBAN or account number is not valid.",
    payee_swift_missing: "An account with no IBAN needs a valid SWIFT code.",
    payee_name_not_latin: "Banks need the beneficiary’s name in Latin letters.",
    rate_in_use: "A bill is converted at this rate and has no other. Correct the rate instead.",
    rate_file_unrecognized:
      "This is not the ECB’s rates file. Choose eurofxref.zip or eurofxref-hist.zip, or the CSV inside.",
    rate_file_invalid_line:
      "Line {{line}} of the file cannot be used: “{{value}}”. No rate was added.",
    rate_file_ambiguous_dates:
      "The day cannot be told from the month in this file’s dates. Use the ECB’s file as downloaded.",
    base_currency_locked: "The base currency cannot change once amounts are recorded in it.",
    insufficient_stock:
      "Not enough stock for {{name}}: {{requested, number}} asked, {{onHand, number}} on hand.",
    stock_too_large: "The stock of {{name}} cannot exceed {{maximum, number}} units.",
    recount_needed:
      "More of {{name}} has left since it was counted than was found. Count it again.",
    count_in_progress: "A stock count is already in progress.",
    price_list_in_use: "This list is the default, or a store or a catalogue link uses it.",
    link_invalid: "Link no longer valid",
    stock_reserved: "Not issued: this invoice needs units reserved for {{orderNumbers}}.",
    not_available:
      "Not enough of {{name}}: {{requested, number}} asked, {{available, number}} available.",
    order_not_available:
      "Order {{number}} asks for {{requested, number}} of {{name}}, and {{available, number}} would be available.",
    no_remainder: "Nothing is left to supply on this order.",
    price_missing: "{{name}} is priced on request. Give it a price to confirm order {{number}}.",
    cart_outdated: "Prices or products have changed. Check your cart, then send it again.",
    order_invoiced: "Order {{number}} is already invoiced.",
    too_many_open_orders:
      "{{maximum, number}} of your orders are waiting for an answer. Contact us before sending another.",
    invoice_carried_over:
      "This invoice was issued by your previous software, which has the original.",
    spreadsheet_has_errors: "Some rows have errors, so nothing was imported.",
    quote_converted: "This quote has already become an invoice.",
    nothing_overdue: "This store has no overdue invoice.",
    store_email_missing: "This store has no email address. Add one on its page.",
    nothing_to_plan: "No order is waiting for this round.",
    round_full: "A round holds at most {{maximum}} stops. Plan another one.",
    stop_ended: "This stop has already been recorded.",
    unprintable_logo:
      "This image cannot be printed. Use a PNG or JPEG in RGB, of at most {{maximum, number}} pixels a side.",
    bank_matched: "This is matched to a bank line. Undo that match first, from the Bank screen.",
    bank_not_connected: "No bank is connected. Import a statement instead.",
    bank_account_in_use: "This account is connected or has matched lines, so it cannot be deleted.",
    match_exceeds_line: "These amounts add up to more than the bank line.",
    match_not_convertible:
      "These amounts do not fit this line. Check their currencies, and which way the money goes.",
    match_rate_missing:
      "There is no {{currency}} rate on or before this line’s date. Enter one under Exchange rates.",
    refund_exceeds_payments:
      "The supplier would have refunded more than it was paid. Correct the refund first.",
    bank_currency_differs:
      "These lines are in {{actual}} and the account is in {{expected}}. No line was added.",
    payload_too_large: "This is too large to send.",
    unsupported_file_type: "This type of file is not accepted here.",
    invalid_reference: "This refers to a record that does not exist.",
    image_too_large: "This picture is too large. Use one of {{maximum}} megapixels or less.",
    too_many_emails:
      "Your company has sent {{maximum, number}} emails in a day, which is the limit. Try again tomorrow.",
    rate_limited: "Too many attempts. Try again within the hour.",
    internal: "Something went wrong on our side. Try again.",
    sharing_unavailable: "This device cannot share files. Download this one from a browser.",
    unreachable: "The server cannot be reached. Check your connection.",
    offline_too_long: "Offline for over 24 hours: read-only until the server answers.",
    bank_details_offline: "Bank details can only be entered or changed with a connection.",
    similar_supplier:
      "The supplier “{{name}}” already exists. Choose it, or try again to create another.",
  },
  fr: {
    invalid_input: "Certains champs sont à corriger.",
    invalid_code: "Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.",
    idempotency_key_required: "La requête n’a pas d’en-tête Idempotency-Key.",
    unauthenticated: "Veuillez vous reconnecter.",
    forbidden: "Non autorisé. Demandez ce droit au propriétaire.",
    last_owner: "Une société doit avoir un propriétaire. Nommez-en d’abord un autre.",
    team_full: "Une équipe compte au plus {{maximum}} personnes, invitations en attente comprises.",
    too_many_documents:
      "Une archive contient au plus {{maximum, number}} documents. Choisissez une période plus courte.",
    too_many_invitations: "Trop d’invitations ont été envoyées. Réessayez demain.",
    already_in_company: "Quittez votre société actuelle avant d’en rejoindre une autre.",
    invitation_invalid: "Cette invitation a expiré, a déjà reçu une réponse ou a été annulée.",
    not_found: "Cette fiche n’existe pas.",
    already_exists: "Cet élément existe déjà.",
    version_conflict:
      "Quelqu’un a modifié cette fiche entre-temps. Vérifiez-la, puis enregistrez à nouveau.",
    idempotency_key_reused: "Cette Idempotency-Key a servi à une autre requête.",
    invalid_transition: "Ce n’est plus possible à cette étape.",
    import_partly_received:
      "Une partie de cet import est déjà en stock. Réceptionnez le reste comme manquant pour le solder.",
    import_has_container_cost:
      "Des frais du conteneur sont affectés à cette marchandise. Modifiez-les ou supprimez-les d’abord.",
    fee_belongs_to_payment: "Ces frais sont ceux d’un règlement. Modifiez-les sur ce règlement.",
    bank_details_unacknowledged: "Un propriétaire doit d’abord vérifier les coordonnées bancaires.",
    bank_details_edited:
      "Les coordonnées viennent d’être modifiées. Fermez, puis vérifiez les nouvelles.",
    bank_account_missing:
      "Aucun compte à payer. Ajoutez d’abord le compte habituel du fournisseur.",
    draft_already_prepared: "Un virement est déjà préparé pour cet import.",
    draft_not_ready: "Ce virement préparé n’est plus utilisable. Ouvrez son import.",
    payee_iban_invalid: "L’IBAN ou le numéro de compte du fournisseur n’est pas valide.",
    payee_swift_missing: "Un compte sans IBAN demande un code SWIFT valide.",
    payee_name_not_latin: "Les banques demandent le nom du bénéficiaire en lettres latines.",
    rate_in_use:
      "Une facture est convertie à ce taux et n’en a pas d’autre. Corrigez plutôt le taux.",
    rate_file_unrecognized:
      "Ce n’est pas le fichier des taux de la BCE. Choisissez eurofxref.zip ou eurofxref-hist.zip, ou le CSV qu’il contient.",
    rate_file_invalid_line:
      "La ligne {{line}} du fichier est inutilisable : « {{value}} ». Aucun taux n’a été ajouté.",
    rate_file_ambiguous_dates:
      "Le jour et le mois se confondent dans les dates de ce fichier. Utilisez le fichier de la BCE tel que téléchargé.",
    base_currency_locked:
      "La devise de base ne peut plus changer une fois des montants enregistrés.",
    insufficient_stock:
      "Stock insuffisant pour {{name}} : {{requested, number}} demandés, {{onHand, number}} en stock.",
    stock_too_large: "Le stock de {{name}} ne peut pas dépasser {{maximum, number}} unités.",
    recount_needed:
      "{{name}} : les sorties depuis le comptage dépassent la quantité trouvée. Recomptez-le.",
    count_in_progress: "Un inventaire est déjà en cours.",
    price_list_in_use:
      "Ce tarif est celui par défaut, ou sert à un magasin ou à un lien de catalogue.",
    link_invalid: "Ce lien n’est plus valide",
    stock_reserved: "Facture non émise : elle prend des unités réservées pour {{orderNumbers}}.",
    not_available: "{{name}} : {{requested, number}} demandés, {{available, number}} disponibles.",
    order_not_available:
      "{{name}} : la commande {{number}} en demande {{requested, number}}, et il en resterait {{available, number}}.",
    no_remainder: "Cette commande n’a pas de reliquat.",
    price_missing:
      "Le prix de {{name}} est sur demande. Fixez-le pour confirmer la commande {{number}}.",
    cart_outdated: "Des prix ou des articles ont changé. Vérifiez votre panier, puis renvoyez-le.",
    order_invoiced: "La commande {{number}} est déjà facturée.",
    too_many_open_orders:
      "{{maximum, number}} de vos commandes attendent une réponse. Contactez-nous avant d’en envoyer une autre.",
    invoice_carried_over:
      "Cette facture vient de votre ancien logiciel, qui en détient l’original.",
    spreadsheet_has_errors: "Des lignes sont en erreur : rien n’a été repris.",
    quote_converted: "Ce devis a déjà été facturé.",
    nothing_overdue: "Ce magasin n’a aucune facture en retard.",
    store_email_missing: "Ce magasin n’a pas d’adresse e-mail. Ajoutez-la sur sa fiche.",
    nothing_to_plan: "Aucune commande n’attend cette tournée.",
    round_full: "Une tournée compte {{maximum}} arrêts au plus. Planifiez-en une autre.",
    stop_ended: "Cet arrêt a déjà été enregistré.",
    unprintable_logo:
      "Cette image ne peut pas être imprimée. Utilisez un PNG ou un JPEG en RVB, de {{maximum, number}} pixels de côté au plus.",
    bank_matched:
      "Cet élément est rapproché d’une opération bancaire. Annulez d’abord ce rapprochement, depuis l’écran Banque.",
    bank_not_connected: "Aucune banque n’est connectée. Importez plutôt un relevé.",
    bank_account_in_use:
      "Ce compte est connecté ou a des opérations rapprochées : il ne peut pas être supprimé.",
    match_exceeds_line: "Le total de ces montants dépasse celui de l’opération.",
    match_not_convertible:
      "Ces montants ne correspondent pas à cette opération. Vérifiez leurs devises et leur sens.",
    match_rate_missing:
      "Il n’y a aucun taux {{currency}} à la date de cette opération. Saisissez-en un dans Taux de change.",
    refund_exceeds_payments:
      "Le fournisseur aurait remboursé plus qu’il n’a reçu. Corrigez d’abord le remboursement.",
    bank_currency_differs:
      "Ces opérations sont en {{actual}} et le compte est en {{expected}}. Aucune n’a été ajoutée.",
    payload_too_large: "C’est trop volumineux pour être envoyé.",
    unsupported_file_type: "Ce type de fichier n’est pas accepté ici.",
    invalid_reference: "Cela fait référence à une fiche qui n’existe pas.",
    image_too_large:
      "Cette image est trop grande. Choisissez-en une de {{maximum}} mégapixels au plus.",
    too_many_emails:
      "Votre société a atteint la limite de {{maximum, number}} e-mails par jour. Réessayez demain.",
    rate_limited: "Trop de tentatives. Réessayez dans une heure au plus.",
    internal: "Une erreur est survenue de notre côté. Réessayez.",
    sharing_unavailable:
      "Cet appareil ne peut pas partager de fichier. Téléchargez-le depuis un navigateur.",
    unreachable: "Le serveur est injoignable. Vérifiez votre connexion.",
    offline_too_long:
      "Hors ligne depuis plus de 24 heures : lecture seule jusqu’à la réponse du serveur.",
    bank_details_offline:
      "Il faut une connexion pour saisir ou modifier des coordonnées bancaires.",
    similar_supplier:
      "Le fournisseur « {{name}} » existe déjà. Choisissez-le, ou réessayez pour en créer un autre.",
  },
});
