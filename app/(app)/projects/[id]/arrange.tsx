export { ArrangeScreen as default } from '@/components/job/ArrangeScreen';
