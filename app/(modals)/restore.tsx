export { RestoreSheet as default } from '@/components/projects/RestoreSheet';
