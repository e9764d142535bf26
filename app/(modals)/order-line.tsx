export { ExtraLineDialog as default } from '@/components/projects/ExtraLineDialog';
