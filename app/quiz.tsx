export { QuizScreen as default } from '@/components/QuizScreen/QuizScreen';
