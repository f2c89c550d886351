const CalendarFeedCard = () => null;

export default CalendarFeedCard;
