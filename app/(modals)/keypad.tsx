export { KeypadSheet as default } from '@/components/keypad/KeypadSheet';
