import type { Routes } from '../../http/router';

export const routes: Routes = () => {};
