export { ask, useQuestionStore as useQuestion } from '@/store/QuestionStore';
export { showToast, useToastStore as useToast } from '@/store/ToastStore';
