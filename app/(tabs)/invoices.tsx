export { InvoicesTab as default } from '@/components/invoices/InvoicesTab';
