const api = Number(process.env.PORT || 3000);

/** Everything follows the API's port, so one setting moves them all. */
export const PORTS = {
  api,
  preview: api + 1,
  amazon: api + 2,
  orderMail: api + 3,
};
