export { eraseApiKey } from '@/services/youtube-api/api-key';
export { askForApiKey } from './ApiKeyForm';
