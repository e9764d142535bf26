export { FloorBoardScreen as default } from '@/components/job/FloorBoardScreen';
