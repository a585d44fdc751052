import { useSelector } from 'react-redux';

/** Returns the signed-in user, or null. */
export const useUser = () => useSelector((state) => state.session.user);
