import Avatar from "./Avatar";

export default function MemberAvatar({ pool, userId, ...props }) {
  return <Avatar userId={userId} displayName={pool.displayNames[userId]} {...props} />;
}
