export { ProjectTabs as default } from '@/screens/shell/project-tabs';
