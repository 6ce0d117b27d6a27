export { PostViewerScreen as default } from '@/features/posts/post-viewer-screen';
