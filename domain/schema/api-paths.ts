/** Addresses that belong to the API. The web app's screens and its offline cache keep off them. */
export const API_PATH = /^\/(auth|plans|sync|maps|health)(\/|\?|$)/;
