import { authRoutes } from '@vlm/contract/auth';
import { courseRoutes } from '@vlm/contract/courses';
import { gradeRoutes } from '@vlm/contract/grades';
import { memberRoutes } from '@vlm/contract/members';
import { quizRoutes } from '@vlm/contract/quizzes';
import { Client, PASSWORD } from '../../server/test/support/client';
import { replyTo, say, startThread, writeNote } from '../../server/test/support/discussion';
import { addItem, multi, publishedQuiz, short, single, takeQuiz } from '../../server/test/support/quizzes';

export const awkward = {
  course: 'Comparative Plant Physiology and Biochemistry for Agricultural Engineers, Part 2',
  unbroken: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft',
  name: 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh',
  arabicName: 'عبد الرحمن بن محمد بن خلدون الحضرمي',
  arabic: 'مقدمة في علم الأحياء (Biology 101): التمثيل الضوئي، الجزء 2!',
  hebrew: 'מבחן אמצע: פוטוסינתזה (ATP ו-NADPH), פרק 3?',
  link: 'https://library.example.edu/catalogue/records/0123456789abcdef0123456789abcdef0123456789abcdef',
};

/** A course in use, whose names and texts are long, unbroken or right-to-left. */
export async function addAwkwardClass(admin: Client) {
  const { course: name, unbroken, arabic, hebrew, link } = awkward;
  const mixed = `${arabic}\nSee ${link} first.\n${hebrew}`;
  const addCourse = (name: string) =>
    admin.call(courseRoutes.create, {
      body: { name, description: mixed, language: 'ar', category: 'technology' },
    });
  const course = await addCourse(name);

  async function addPerson(role: 'student' | 'instructor', displayName: string) {
    const email = `${awkward.name}.${crypto.randomUUID().slice(0, 8)}@postgraduate.agriculture.example.edu`;
    const body = { email, displayName, role, courseId: course.id };
    const { code } = await admin.call(memberRoutes.invite, { body });
    return new Client(admin.url, await admin.call(authRoutes.redeem, { body: { code, password: PASSWORD } }));
  }
  const instructor = await addPerson('instructor', `Prof. Dr. ${awkward.name}`);
  const student = await addPerson('student', awkward.name);
  const classmate = await addPerson('student', awkward.arabicName);
  for (const other of [unbroken, arabic]) await admin.enrol((await addCourse(other)).id, student);
  await admin.call(courseRoutes.remove, { params: await addCourse(hebrew), query: { confirm: hebrew } });
  const room = { course, instructor, student, classmate };

  await say(student, course.id, link);
  await say(classmate, course.id, mixed);
  await say(instructor, course.id, hebrew);
  await startThread(instructor, course.id, { title: hebrew, body: mixed, isAnnouncement: true });
  const marks = { isAnnouncement: true, pinned: true };
  const thread = await startThread(instructor, course.id, { title: unbroken, body: mixed, ...marks });
  await replyTo(classmate, thread.id, mixed);
  await replyTo(student, thread.id, unbroken);
  const body = `# ${unbroken}\n\n${mixed}\n\n- ${hebrew}\n- ${link}\n\n| A | B | C |\n|-|-|-|\n| ${unbroken} | ${arabic} | 3 |\n\n\`\`\`\n${link}\n\`\`\``;
  const note = await writeNote(student, course.id, { title: unbroken, body, visibility: 'course' });
  await writeNote(student, course.id, { title: arabic });

  const questions = [
    { ...single, prompt: arabic, options: [hebrew, unbroken, link], correct: [hebrew] },
    multi,
    { ...short, prompt: unbroken },
  ];
  const quiz = await publishedQuiz(room, { title: unbroken, questions, maxAttempts: 2 });
  await takeQuiz(classmate, quiz, [[link], ['ATP'], [mixed]]);
  const released = await publishedQuiz(room, { title: hebrew, questions });
  const result = await takeQuiz(student, released, [[link], ['ATP'], [mixed]]);
  await instructor.call(quizRoutes.release, { params: released });
  for (const title of [unbroken, arabic]) {
    const { id } = await addItem(room, title, 1000);
    const params = { id, userId: student.user.id };
    await instructor.call(gradeRoutes.enter, { params, body: { points: 987.25 } });
    await instructor.call(gradeRoutes.updateItem, { params: { id }, body: { posted: true } });
  }
  return { ...room, thread, note, quiz, result };
}
