export * from '@/dev/sample-data/builders';
