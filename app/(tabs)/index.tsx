export { EntriesTab as default } from '@/components/entries/EntriesTab';
