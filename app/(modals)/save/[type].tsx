export { SaveSheet as default } from '@/components/projects/SaveSheet';
