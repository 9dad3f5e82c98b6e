export { SyncNoticeListScreen as default } from '@/components/sync/SyncNoticeListScreen';
