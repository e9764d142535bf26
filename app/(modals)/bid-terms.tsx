export { TermsDialog as default } from '@/components/bid/TermsDialog';
