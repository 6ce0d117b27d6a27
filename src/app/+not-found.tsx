export { HomeRedirect as default } from '@/components/home-redirect';
