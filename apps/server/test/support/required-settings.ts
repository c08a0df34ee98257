export const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://app@127.0.0.1/app",
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "app@example.com",
  PUBLIC_URL: "http://127.0.0.1",
};
