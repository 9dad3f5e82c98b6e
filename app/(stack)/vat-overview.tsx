export { VatOverviewScreen as default } from '@/components/vat/VatOverviewScreen';
