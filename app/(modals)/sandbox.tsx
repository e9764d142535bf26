export { SandboxSheet as default } from '@/components/paywall/SandboxSheet';
