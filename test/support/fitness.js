/**
 * Creates a class of capacity 2 that starts in 24 hours, and `studentCount` new students who book it in order.
 * Each student is an API client with its `booking`.
 */
export async function createBookedClass(campus, studentCount, fields) {
  const defaults = { title: 'Spin', startsAt: campus.inDays(1), capacity: 2, venue: 'Studio A' };
  const fitnessClass = await campus.admin.post('/classes', { ...defaults, ...fields });
  const students = await Promise.all(Array.from({ length: studentCount }, () => campus.student({ emailOptIn: true })));
  for (const student of students) student.booking = await student.post('/bookings', { classId: fitnessClass.id });
  return { fitnessClass, students };
}

/** Returns the state of each student's latest active booking. */
export const getBookingStates = students =>
  Promise.all(students.map(async student => (await student.get('/me/bookings')).items[0]?.state));
