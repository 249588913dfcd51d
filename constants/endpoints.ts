/** The only addresses that the app sends requests to. */
export const ENDPOINTS = {
  pricesUrl: 'https://dashboard.elering.ee/api/nps/price',
  tokenUrl: 'https://kc.elering.ee/realms/elering-sso/protocol/openid-connect/token',
  estfeedUrl: 'https://estfeed.elering.ee/api/public/v1',
  catalogueUrl: 'https://raw.githubusercontent.com/AlexEST/taks-catalog/main/catalog.json',
};

export type Endpoints = typeof ENDPOINTS;

/** Opened in the browser for the user to download a file or create a key. */
export const PORTAL_URL = 'https://estfeed.elering.ee';
