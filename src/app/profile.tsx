export { ProfileEditorScreen as default } from '@/features/profile/profile-editor-screen';
