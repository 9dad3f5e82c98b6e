export { LogoScreen as default } from '@/components/pro/LogoScreen';
