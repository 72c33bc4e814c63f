/** The server's settings in development and tests, besides the addresses of the stand-ins. */
export const DEV_SETTINGS = {
  COLLEGE_NAME: "Kaveri Valley College",
  SERVER_SECRET: "development-only-server-secret-0123456789",
  SMS_SECRET: "development-only-sms-secret",
};
