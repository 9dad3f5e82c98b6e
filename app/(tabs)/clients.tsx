export { ClientsTab as default } from '@/components/clients/ClientsTab';
