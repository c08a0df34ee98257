import { defineMessages } from "./define-messages";

/** What a store reads: the PDFs and the emails that carry them. */
export const salesPrint = defineMessages({
  en: {
    seller: "From",
    buyer: "To",
    siret: "SIRET {{number}}",
    siren: "SIREN {{number}}",
    vatNumber: "VAT no. {{number}}",
    capital: "with a share capital of {{amount}}",
    issuedOn: { quote: "Date", invoice: "Date of invoice and sale", credit: "Date" },
    source: {
      invoice: "Quote {{number}} of {{date}}",
      credit: "On invoice {{number}} of {{date}}",
    },
    vatOn: "VAT {{rate}} on {{base}}",
    payment: "Payment",
    paymentTerm: "Payment term: {{term}}",
    payByTransfer: "By bank transfer, quoting {{reference}}",
    payInvoices: "By bank transfer, quoting the invoice numbers",
    approval: "Agreed: date, name and signature",
    supplyOfGoods: "Supply of goods.",
    page: "{{title}} · page {{page}} of {{pageCount}}",
    exemption: {
      intra_eu: "VAT exempt: intra-Community supply, Article 138 of Directive 2006/112/EC.",
      export: "VAT exempt: export outside the EU, Article 146 of Directive 2006/112/EC.",
    },
    frenchExemption: {
      intra_eu: "VAT exempt: intra-Community supply, Article 262 ter I of the French Tax Code.",
      export: "VAT exempt: export outside the EU, Article 262 I of the French Tax Code.",
    },
    mentions: {
      latePenalty:
        "Late payment bears interest from the day after the due date, at the European Central Bank’s refinancing rate plus 10 points.",
      recoveryCharge: "A fixed charge of €40 for recovery costs is due on any late payment.",
      discountTerms: "No discount is given for early payment.",
    },
    mail: {
      subject: "{{title}} from {{company}}",
      greeting: "Hello,",
      quote: "Please find attached our quote {{number}} for {{total}}, valid until {{date}}.",
      invoice: "Please find attached our invoice {{number}} for {{total}}, due on {{date}}.",
      credit: "Please find attached our credit note {{number}} for {{total}}.",
      closing: "Kind regards,",
    },
    reminder: {
      subject: "Payment reminder from {{company}}",
      body_one: "Our records show that this invoice is overdue:",
      body_other: "Our records show that these invoices are overdue:",
      invoice: "{{number}}, due on {{date}}",
      request: "Please settle {{amount}} at your earliest convenience. Your statement is attached.",
      credit: "You can deduct the {{amount}} that we owe you.",
      footnote: "If you have paid in the meantime, please ignore this message.",
    },
  },
  fr: {
    seller: "Émetteur",
    buyer: "Client",
    siret: "SIRET {{number}}",
    siren: "SIREN {{number}}",
    vatNumber: "N° de TVA {{number}}",
    capital: "au capital de {{amount}}",
    issuedOn: { quote: "Date", invoice: "Date de facture et de vente", credit: "Date" },
    source: {
      invoice: "Devis {{number}} du {{date}}",
      credit: "Sur facture {{number}} du {{date}}",
    },
    vatOn: "TVA {{rate}} sur {{base}}",
    payment: "Règlement",
    paymentTerm: "Conditions de règlement : {{term}}",
    payByTransfer: "Par virement, en rappelant {{reference}}",
    payInvoices: "Par virement, en rappelant les numéros de facture",
    approval: "Bon pour accord : date, nom et signature",
    supplyOfGoods: "Livraison de biens.",
    page: "{{title}} · page {{page}} sur {{pageCount}}",
    exemption: {
      intra_eu:
        "Exonération de TVA : livraison intracommunautaire, article 138 de la directive 2006/112/CE.",
      export: "Exonération de TVA : exportation hors UE, article 146 de la directive 2006/112/CE.",
    },
    frenchExemption: {
      intra_eu: "Exonération de TVA : livraison intracommunautaire, article 262 ter I du CGI.",
      export: "Exonération de TVA : exportation hors UE, article 262 I du CGI.",
    },
    mentions: {
      latePenalty:
        "Pénalités de retard exigibles dès le lendemain de l’échéance, au taux de refinancement de la Banque centrale européenne majoré de 10 points.",
      recoveryCharge:
        "Indemnité forfaitaire de 40 € pour frais de recouvrement due en cas de retard de paiement.",
      discountTerms: "Pas d’escompte pour paiement anticipé.",
    },
    mail: {
      subject: "{{title}} de {{company}}",
      greeting: "Bonjour,",
      quote:
        "Veuillez trouver ci-joint notre devis {{number}} de {{total}} TTC, valable jusqu’au {{date}}.",
      invoice:
        "Veuillez trouver ci-joint notre facture {{number}} de {{total}} TTC, à régler au plus tard le {{date}}.",
      credit: "Veuillez trouver ci-joint notre avoir {{number}} de {{total}} TTC.",
      closing: "Cordialement,",
    },
    reminder: {
      subject: "Relance de paiement de {{company}}",
      body_one: "Sauf erreur de notre part, cette facture échue reste à régler :",
      body_other: "Sauf erreur de notre part, ces factures échues restent à régler :",
      invoice: "{{number}}, échue le {{date}}",
      request: "Merci de régler {{amount}} dans les meilleurs délais. Votre relevé est joint.",
      credit: "Vous pouvez en déduire les {{amount}} que nous vous devons.",
      footnote:
        "Si votre règlement est parti entre-temps, merci de ne pas tenir compte de ce message.",
    },
  },
});
