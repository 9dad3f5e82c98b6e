export { TimerEntryScreen as default } from '@/components/entries/TimerEntryScreen';
