"""Errors that services raise. Each becomes a response with a stable `code`."""

from uuid import UUID


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class FriendNotFoundError(NotFoundError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__("friend_not_found", f"User {user_id} is not a friend.")


class ConflictError(ApiError):
    status_code = 409


class UnprocessableError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
