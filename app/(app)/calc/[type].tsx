export { CalculatorScreen as default } from '@/components/calculator/CalculatorScreen';
