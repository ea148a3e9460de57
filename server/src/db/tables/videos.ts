import type { Video } from '@vlm/contract/videos';

export interface VideoRow {
  id: string;
  courseId: string;
  title: string;
  position: number;
  state: Video['state'];
  sourceLang: string;
  createdAt: number;
}

export interface VideoTables {
  videos: VideoRow;
}
