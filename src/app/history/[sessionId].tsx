export { SessionDetailScreen as default } from '@/features/sessionDetail/SessionDetailScreen';
