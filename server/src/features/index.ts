import type { Routes } from '../http/router';
import type { Job } from '../jobs';
import { routes as account } from './account/routes';
import { jobs as authJobs } from './auth/jobs';
import { routes as auth } from './auth/routes';
import { routes as board } from './board/routes';
import { routes as chat } from './chat/routes';
import { jobs as coursesJobs } from './courses/jobs';
import { routes as courses } from './courses/routes';
import { routes as files } from './files/routes';
import { routes as grades } from './grades/routes';
import { routes as media } from './media/routes';
import { jobs as membersJobs } from './members/jobs';
import { routes as members } from './members/routes';
import { routes as notes } from './notes/routes';
import { routes as notifications } from './notifications/routes';
import { jobs as quizzesJobs } from './quizzes/jobs';
import { routes as quizzes } from './quizzes/routes';
import { routes as search } from './search/routes';
import { routes as subtitles } from './subtitles/routes';
import { jobs as translationsJobs } from './translations/jobs';
import { routes as translations } from './translations/routes';
import { jobs as trashJobs } from './trash/jobs';
import { jobs as uploadsJobs } from './uploads/jobs';
import { routes as uploads } from './uploads/routes';
import { routes as usage } from './usage/routes';
import { jobs as videosJobs } from './videos/jobs';
import { routes as videos } from './videos/routes';

export const allRoutes: Routes[] = [
  account,
  auth,
  board,
  chat,
  courses,
  files,
  grades,
  media,
  members,
  notes,
  notifications,
  quizzes,
  search,
  subtitles,
  translations,
  uploads,
  usage,
  videos,
];

export const allJobs: Job[] = [
  authJobs,
  coursesJobs,
  membersJobs,
  quizzesJobs,
  translationsJobs,
  trashJobs,
  uploadsJobs,
  videosJobs,
].flat();
