/** Words that do not change what a problem asks. A word that could must not be listed here. */
export const FILLERS = `
  a an the this that these those it its of for to in into on at as by with from and or if is are
  be was were does do did doing done has have had when where given let lets suppose then so but
  also just out up about like between there theres some all very really still even too pretty
  kinda super which both together

  i im ive id ill me my we us you u ur your someone anyone somebody anybody everyone guys can cant
  could couldnt would will wont should must may might am able

  please pls plz plss plez kindly help helping hlp hey hi hiya hello yo ok okay oh um umm uh hmm
  ugh lol omg bro bruh dude man idk asap urgent sorry thanks thank thx thanx ty tysm much lot
  appreciate appreciated advance good morning afternoon evening dear sir maam excuse bother well
  alright wait ngl tbh fr rn btw lmao tho tmrw tmr rly gonna cuz bc bestie

  tutor teacher says said asks asked asking gave assigned stuck confused confusing lost struggling
  trouble having hard tricky difficult dont didnt doesnt understand know idea clue sure forgot
  remember need needs want wants wanna gotta trying try tried keep getting wrong supposed
  wondering mind tonight tonights today todays tomorrow due again now here heres quick quickly
  another last homework hw worksheet assignment textbook book class school test quiz exam practice
  review study son daughter kid child friend hate studying math maths algebra problem problems
  question questions exercise exercises

  following below above each what whats wat wut how find finding get give tell show showing
  explain explaining walk through thru teach figure work working worked steps step answer answers
  result determine identify state write rewrite put convert change express make use using via
  method start begin go approach look perform indicated specified operation operations leave
  necessary needed makes taking justify reasoning

  form notation value values equal equals expression expressions polynomial polynomials trinomial
  trinomials binomial binomials monomial monomials quadratic linear literal function parabola
  unknown real completely fully possible exact exactly algebraically passes passing pass goes
  going contains containing whose point points ordered pair comes lie lies straight joining
  connecting such assume assuming directions instructions task apply provide enter version include including
  single correct correctly carefully clearly slowly detail detailed appropriate efficient choice
  choose technique strategy process required shown provided

  never come either maybe actually honestly totally literally basically anyway anyways probably something
  anything everything thing things stuff our them they weve theyre youre thats been being
  gives giving wanted seem seems think thought guess hope hoping promise started
  learn learning learned taught missed absent finish finishing attempt tackle handle assist guide
  hint hints tips advice chapter lesson section topic page sheet packet notes classwork bonus
  challenge midterm finals mom mum dad brother sister monday tuesday wednesday thursday friday
  saturday sunday yesterday weekend night cheers greetings howdy heyy sup yeah yep cool great
  awesome nice oops argh haha bye helps helpful impossible frustrated frustrating stressed tired
  stumped weird tough annoying panicking desperate`;

/** Chat whose words would otherwise be read as a quantity, a negation or an operator. */
export const CHAT_IDIOM =
  /not sure|no (?:idea|clue|sense)|makes? sense|(?:another|last|next) one(?! ?\?$)|this one|one more(?: question| problem| thing| time|(?= ?[:,.!]))|go over|break (?:it|this) down|(?:easiest|best|fastest|quickest) way|got stuck|explain it simply|warm[- ]?up|what to do first|any help|final answer|next (?:problem|question|up)|next(?=: ?(?!.*,.*,))|exit ticket|extra credit/;
