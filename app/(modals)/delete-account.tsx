export { DeleteAccountDialog as default } from '@/components/account/DeleteAccountDialog';
