export { DeleteDataScreen as default } from '@/components/more/DeleteDataScreen';
