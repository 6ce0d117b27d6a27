export { HomeScreen as default } from '@/features/profile/home-screen';
