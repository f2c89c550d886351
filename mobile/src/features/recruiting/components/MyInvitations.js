const MyInvitations = () => null;

export default MyInvitations;
