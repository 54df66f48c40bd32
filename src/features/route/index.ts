export { obtainConsent } from './consent';
export { OfferOfficialRoute } from './OfferOfficialRoute';
export { RouteNotice } from './RouteNotice';
