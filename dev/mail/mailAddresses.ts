/** Both servers stay on loopback under `npm run dev:phone`: only the functions and the tests use them. */
export const MAIL_HOST = "127.0.0.1";
export const SMTP_PORT = 4125;
export const INBOX_PORT = 4126;
