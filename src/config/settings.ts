export interface Settings {
  serverUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
  /** For Apple's sign-in on Android, which is a web flow. */
  appleServiceId: string;
  appleRedirectUrl: string;
}

/** What a release is built with: see docs/releasing.md. None of it is secret. */
export const settings: Settings = {
  serverUrl: 'https://api.margenfox.example',
  googleWebClientId: '',
  googleIosClientId: '',
  appleServiceId: '',
  appleRedirectUrl: '',
};
