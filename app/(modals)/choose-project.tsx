export { ProjectChooser as default } from '@/components/projects/ProjectChooser';
