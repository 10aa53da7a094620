export { signOut, startApp } from '@/store/session-actions';
export { useSessionStore as useSession } from '@/store/SessionStore';
