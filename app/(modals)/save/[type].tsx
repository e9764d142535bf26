export { SaveSheet as default } from '@/components/saving/SaveSheet';
