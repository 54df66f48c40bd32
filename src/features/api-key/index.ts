export { eraseApiKey } from '@/services/youtube-api/api-key';
