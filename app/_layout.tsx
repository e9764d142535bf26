export { AppStack as default } from '@/components/AppStack';
