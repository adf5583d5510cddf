export { WorkshopJobsScreen as default } from '@/components/jobs/WorkshopJobsScreen';
