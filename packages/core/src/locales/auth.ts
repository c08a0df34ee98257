import { defineMessages } from "./define-messages";

export const auth = defineMessages({
  en: {
    title: "Sign in",
    tagline: "From the supplier’s proforma to the signed delivery, right to the cent.",
    emailHint: "We email you a code. New here? The same code opens your account.",
    sendCode: "Send the code",
    codeTitle: "Check your email",
    codeHint: "We sent a 6-digit code to {{email}}.",
    code: "Code",
    signIn: "Sign in",
    resend: "Send a new code",
    resent: "A new code is on its way",
    changeEmail: "Use another address",
    signOut: "Sign out",
    mail: {
      subject: "{{code}} is your sign-in code",
      body: "Enter this code to sign in:",
      footnote:
        "It works once, for {{minutes}} minutes. If you did not ask for it, ignore this email.",
    },
  },
  fr: {
    title: "Connexion",
    tagline: "De la proforma du fournisseur à la livraison signée, au centime près.",
    emailHint:
      "Vous recevez un code par e-mail. Première visite ? Ce code ouvre aussi votre compte.",
    sendCode: "Recevoir le code",
    codeTitle: "Consultez vos e-mails",
    codeHint: "Nous avons envoyé un code à 6 chiffres à {{email}}.",
    code: "Code",
    signIn: "Se connecter",
    resend: "Renvoyer un code",
    resent: "Un nouveau code est en route",
    changeEmail: "Changer d’adresse",
    signOut: "Se déconnecter",
    mail: {
      subject: "{{code}} est votre code de connexion",
      body: "Saisissez ce code pour vous connecter :",
      footnote:
        "Il ne sert qu’une fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    },
  },
});
