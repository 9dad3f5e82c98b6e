export { InvoicePreviewScreen as default } from '@/components/invoice-editor/InvoicePreviewScreen';
