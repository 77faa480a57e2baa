export { NotebookLayout as default } from '@/src/screens/shell/notebook-layout';
