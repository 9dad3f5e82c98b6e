export { ApiError, type ApiErrorCode, getErrorCode } from '@/api/errors';

/** The user signed out, switched accounts or deleted all data while a request was under way. */
export class SessionEndedError extends Error {}
