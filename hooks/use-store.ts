import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from '@/lib/store/create-thunk';
import type { RootState } from '@/lib/store/root-reducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
