export { HoursCriterionScreen as default } from '@/components/entries/HoursCriterionScreen';
