export { CatalogueFailure } from './CatalogueFailure';
export { LinkRow, useLinkOpener } from './LinkRow';
